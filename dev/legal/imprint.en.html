<p>This is a sample text for development. The company and all details are fictional.</p>
<h2>Provider</h2>
<p>Lagepunkt Beispiel GmbH<br />Musterstraße 12<br />10115 Berlin, Germany</p>
<p>Managing director: Erika Mustermann</p>
<h2>Contact</h2>
<p>Phone: +49 30 23125 000<br />E-mail: <a href="mailto:kontakt@example.com">kontakt@example.com</a></p>
<h2>Register</h2>
<p>Musterstadt local court, HRB 000000<br />VAT ID: DE000000000</p>
<h2>Catalogue details</h2>
<p>The details come from municipalities, operators and agents. They are not binding, and not an offer.</p>
