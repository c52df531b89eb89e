<!doctype html>
<html lang="es-CL">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta name="color-scheme" content="light dark" />
    <title>Documento</title>
    <style>
      body {
        margin: 0;
        background: #dde3e7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #11171b;
        }
      }
      main {
        box-sizing: border-box;
        width: calc(min(100%, 880px) * var(--zoom, 1));
        margin: 0 auto;
        padding: 12px;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        background: #fff;
      }
      nav {
        position: fixed;
        right: 16px;
        bottom: 16px;
        display: flex;
        gap: 8px;
      }
      button {
        width: 48px;
        height: 48px;
        border: 0;
        border-radius: 8px;
        background: #2e3a42;
        color: #fff;
        font-size: 24px;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <main></main>
    <nav><button value="-0.5" aria-label="Alejar">−</button><button value="0.5" aria-label="Acercar">+</button></nav>
    <script src="pdf.js"></script>
  </body>
</html>
