<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Watch 2FA</title>
    <link rel="stylesheet" href="./font.css" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">9:41</div>
    <div class="home-indicator"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
