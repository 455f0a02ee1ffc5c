<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Dj Beat Making</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      /* Android's typeface, for a desktop whose own would be far wider than any phone's. */
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
      }
      html {
        height: 100%;
        background: #13161c;
        overscroll-behavior: none;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone in the middle of a wide window. The transform keeps sheets inside it. */
      @media (min-width: 700px) and (min-height: 600px) and (hover: hover),
        (min-width: 1240px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #3b404c;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          background: #13161c;
          transform: translateZ(0);
        }
        * {
          scrollbar-width: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
