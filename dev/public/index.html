<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cornersun preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        src: url('/vendor/inter.woff2') format('woff2');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
