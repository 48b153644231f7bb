<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sconce</title>
    <link rel="icon" href="data:," />
    <style>
      /* The splash screen's colour, so that a dark launch shows no white frame. */
      html {
        background: #111827;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone keeps the layout of a covered screen, and the browser's stack collapses it.
         FlashList would then measure every row as 0 high, mount them all and lose its offset. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
