<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Morning Board</title>
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#303334" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* The board has a pull-to-refresh of its own. */
        overscroll-behavior-y: none;
      }
      html {
        scroll-padding: env(safe-area-inset-top, 0px) env(safe-area-inset-right, 0px)
          env(safe-area-inset-bottom, 0px) env(safe-area-inset-left, 0px);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #announcer {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
      }
      /* Layers of their own, so that a swipe repaints nothing. */
      [data-testid^='__CAROUSEL_ITEM_'],
      [data-testid='page-marker'] {
        will-change: transform;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #303334;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Morning Board needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
