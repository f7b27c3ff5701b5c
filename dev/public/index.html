<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pricehop</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
      }
      /* A phone's width, also for sheets, which are fixed-position children of the body. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The app draws its own focus border. */
      input,
      select {
        outline: none;
        /* A phone's fields have no border or minimum width of their own. */
        border: 0;
        min-width: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
