<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tubito</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #d1d5db;
        color: #111827;
        font:
          14px/20px Roboto,
          system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
      }
      .phone {
        position: relative;
        display: flex;
        width: 390px;
        height: min(844px, 100% - 32px);
        overflow: hidden;
        border-radius: 28px;
        background: #fff;
      }
      .phone input:focus {
        outline: none;
      }
      .phone * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, FlashList mounts every row. */
      .phone div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      .panel {
        display: grid;
        gap: 12px;
        box-sizing: border-box;
        width: 300px;
        max-height: calc(100% - 32px);
        overflow: auto;
        padding: 20px;
        border-radius: 12px;
        background: #fff;
      }
      .panel h1 {
        margin: 0;
        font-size: 16px;
      }
      .panel label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
      }
      .panel fieldset {
        display: grid;
        gap: 4px;
        margin: 0;
        border: 1px solid #e5e7eb;
        border-radius: 8px;
      }
      .panel select,
      .panel button,
      .picker input,
      .picker button {
        padding: 8px 12px;
        border: 1px solid #8b93a1;
        border-radius: 8px;
        background: #fff;
        font: inherit;
      }
      .picker {
        padding: 20px;
        border: 0;
        border-radius: 20px;
        font-size: 16px;
      }
      .picker::backdrop {
        background: rgb(17 24 39 / 55%);
      }
      .picker form {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 12px;
        width: 240px;
      }
      .picker input {
        grid-column: span 2;
      }
      .picker button[type='submit'] {
        border-color: #a81818;
        background: #a81818;
        color: #fff;
      }
      @media (max-width: 760px) {
        .phone {
          width: 100%;
          height: 100%;
          border-radius: 0;
        }
        .panel {
          position: fixed;
          z-index: 1;
          outline: 100vmax solid rgb(17 24 39 / 55%);
        }
        .panel:not(.open) {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
