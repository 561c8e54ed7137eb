<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A wide window shows a phone-sized frame. `contain` keeps fixed overlays inside it. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: #52525b;
        }

        html body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 36px;
          box-shadow: 0 24px 64px rgb(0 0 0 / 40%);
          contain: strict;
        }
      }
      /* html2canvas measures text baselines with an inline image, which Tailwind's reset makes a block. */
      img {
        display: inline;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React Native's `Dimensions` reads the visual viewport, which must match the frame.
      Object.defineProperties(window.visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
