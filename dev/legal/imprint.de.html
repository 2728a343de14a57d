<p>Dies ist ein Beispieltext für die Entwicklung. Das Unternehmen und alle Angaben sind erfunden.</p>
<h2>Anbieter</h2>
<p>Lagepunkt Beispiel GmbH<br />Musterstraße 12<br />10115 Berlin</p>
<p>Geschäftsführung: Erika Mustermann</p>
<h2>Kontakt</h2>
<p>Telefon: 030 23125 000<br />E-Mail: <a href="mailto:kontakt@example.com">kontakt@example.com</a></p>
<h2>Register</h2>
<p>Amtsgericht Musterstadt, HRB 000000<br />Umsatzsteuer-ID: DE000000000</p>
<h2>Angaben im Katalog</h2>
<p>Die Angaben stammen von Kommunen, Betreibern und Maklern. Sie sind unverbindlich und kein Angebot.</p>
