<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cornersun preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* Inter stands in for San Francisco, under a name in react-native-web's system font list. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 100 900;
        src: url('/vendor/inter.woff2') format('woff2');
      }
      /* On iOS, the name of either face selects the whole family. Style and weight select the face. */
      @font-face {
        font-family: Lora-SemiBold;
        font-weight: 600;
        src: url('/vendor/Lora-SemiBold.ttf');
      }
      @font-face {
        font-family: Lora-SemiBold;
        font-style: italic;
        src: url('/vendor/Lora-Italic.ttf');
      }
      @font-face {
        font-family: Lora-Italic;
        font-weight: 600;
        src: url('/vendor/Lora-SemiBold.ttf');
      }
      @font-face {
        font-family: Lora-Italic;
        font-style: italic;
        src: url('/vendor/Lora-Italic.ttf');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
