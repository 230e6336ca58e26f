<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #root:empty::before {
        content: 'Loading…';
        margin: auto;
        color: #666;
        font:
          16px system-ui,
          sans-serif;
      }
    </style>
    <script src="/install-offline.js" async></script>
  </head>
  <body>
    <noscript>Shared Route Map needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
