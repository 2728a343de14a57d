<p>This is a sample text for development, and not legal advice. The company is fictional.</p>
<h2>Controller</h2>
<p>Lagepunkt Beispiel GmbH, Musterstraße 12, 10115 Berlin, Germany</p>
<h2>What we store</h2>
<p>You can search without an account. With an account, we store:</p>
<ul>
  <li>Your e-mail address, password hash and language</li>
  <li>Your company and role, if you give them</li>
  <li>Your favourites, search orders and search profile</li>
  <li>Your sign-ins and, if you allow notifications, the device's push token</li>
</ul>
<p>We store feedback in order to answer it.</p>
<h2>Location and map</h2>
<p>We use your location for distances, and only while the app is open. We do not store it.</p>
<p>The app loads its map from Google Maps, which receives your IP address and the visible area.</p>
<h2>Your rights</h2>
<p>You can delete your account at any time, in the app or <a href="/delete-account?lang=en">on this website</a>.</p>
<p>For access to your data or a correction, write to datenschutz@example.com.</p>
