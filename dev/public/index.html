<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dawnline preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }

      /* The rules below make the browser draw the app as iOS does. */
      [data-testid='phone'] * {
        scrollbar-width: none;
        text-wrap-style: pretty;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        top: 2px !important;
        left: 2px !important;
        transform: none !important;
        width: 27px !important;
        height: 27px !important;
        margin: 0 !important;
        border-radius: 50% !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        left: 22px !important;
      }

      /* `?textScale=2` approximates Dynamic Type. */
      [data-testid='phone'] [dir='auto']:not([data-testid='fixed-size-text']) {
        zoom: var(--text-scale);
      }
    </style>
    <script>
      const textScale = new URLSearchParams(location.search).get('textScale') ?? '1';
      document.documentElement.style.setProperty('--text-scale', textScale);
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
