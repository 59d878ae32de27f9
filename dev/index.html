<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Watch 2FA preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./font.css" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <p class="warning">
      <strong>Preview, not for real secrets.</strong> The phone app runs here with stand-ins for the
      device. Its keystore is this tab’s unprotected storage.
    </p>
    <main>
      <div id="phone">
        <iframe title="Phone" src="./phone.html"></iframe>
        <div id="picker"></div>
      </div>
      <div id="panel"></div>
    </main>
  </body>
</html>
