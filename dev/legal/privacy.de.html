<p>Dies ist ein Beispieltext für die Entwicklung und keine Rechtsberatung. Das Unternehmen ist erfunden.</p>
<h2>Verantwortlich</h2>
<p>Lagepunkt Beispiel GmbH, Musterstraße 12, 10115 Berlin</p>
<h2>Was wir speichern</h2>
<p>Suchen können Sie ohne Konto. Mit einem Konto speichern wir:</p>
<ul>
  <li>E-Mail-Adresse, Passwort-Hash und Sprache</li>
  <li>Unternehmen und Funktion, wenn Sie sie angeben</li>
  <li>Favoriten, Suchaufträge und Ihr Suchprofil</li>
  <li>Ihre Anmeldungen und, wenn Sie Mitteilungen erlauben, die Push-Kennung des Geräts</li>
</ul>
<p>Feedback speichern wir, um es zu beantworten.</p>
<h2>Standort und Karte</h2>
<p>Ihren Standort nutzen wir nur bei geöffneter App für Entfernungen. Wir speichern ihn nicht.</p>
<p>Die App lädt ihre Karte von Google Maps. Google erhält dabei Ihre IP-Adresse und den Kartenausschnitt.</p>
<h2>Ihre Rechte</h2>
<p>Sie können Ihr Konto jederzeit in der App oder <a href="/delete-account?lang=de">auf dieser Website löschen</a>.</p>
<p>Auskunft und Berichtigung erhalten Sie unter datenschutz@example.com.</p>
