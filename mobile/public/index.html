<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0e1a;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #f9fafb;
      }
    </style>
  </head>
  <body>
    <noscript>Smart Cable needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
