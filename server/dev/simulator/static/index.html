<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fantail store terminal simulator</title>
    <link rel="icon" href="/dev/terminal/static/logo.svg" />
    <link rel="stylesheet" href="/dev/terminal/static/simulator.css" />
    <script defer src="/dev/terminal/packages/zxing-reader.js"></script>
    <script type="module" src="/dev/terminal/static/simulator.js"></script>
  </head>
  <body>
    <header>
      <img src="/dev/terminal/static/logo.svg" alt="" width="56" height="36" />
      <h1>Fantail <span>Store terminal simulator</span></h1>
      <p id="store-name" class="chip">Connecting…</p>
    </header>

    <main>
      <div class="steps">
        <form id="read-form" class="card">
          <h2>Read the customer’s code</h2>
          <p class="hint">
            In the app, open Favourites and choose Show in store. Scan the code, or paste a
            screenshot of it.
          </p>
          <video id="webcam" muted playsinline hidden aria-label="Webcam preview"></video>
          <label for="store-code">Store code</label>
          <div class="row">
            <input
              id="store-code"
              placeholder="Scan or paste"
              autocomplete="off"
              spellcheck="false"
              required
              autofocus
            />
            <button class="primary">Get quote</button>
          </div>
          <div class="row">
            <button id="toggle-webcam" type="button">Use webcam</button>
            <button id="open-image" type="button">Open an image</button>
            <input id="image-file" type="file" accept="image/png, image/jpeg" hidden />
            <button id="use-sample-code" type="button">Use a sample code</button>
          </div>
          <p class="status" role="status"></p>
        </form>

        <form id="sell-form" class="card">
          <h2>Sell the ticket</h2>
          <p id="quote-hint" class="hint">The name, numbers and price will show here.</p>
          <div id="quote" hidden>
            <p id="quote-game" class="overline"></p>
            <p id="quote-name" class="print-name" dir="auto"></p>
            <ol id="quote-lines" class="lines"></ol>
            <p id="quote-draw" class="hint"></p>
            <div class="row">
              <div>
                <label for="draw-count">Draws</label>
                <select id="draw-count"></select>
              </div>
              <p id="quote-cost" class="amount"></p>
              <button class="money">Sell ticket</button>
            </div>
          </div>
          <p class="status" role="status"></p>
        </form>

        <form id="draw-form" class="card">
          <h2>Run the draw</h2>
          <p class="hint">
            Closes and settles the next draw of the printed ticket’s game, for everyone on this
            server.
          </p>
          <fieldset id="draw-fields" disabled>
            <label for="draw-outcome">Result</label>
            <div class="row">
              <select id="draw-outcome">
                <option value="small">Line A wins a small prize</option>
                <option value="top">Line A wins the top prize</option>
                <option value="random">Random numbers</option>
              </select>
              <button class="primary">Run draw</button>
            </div>
          </fieldset>
          <p class="status" role="status"></p>
        </form>

        <form id="claim-form" class="card">
          <h2>Pay the prize</h2>
          <p class="hint">Scan the paper ticket with the app first to see what it won.</p>
          <div class="row">
            <div class="wide">
              <label for="serial">Serial</label>
              <input id="serial" inputmode="numeric" autocomplete="off" required />
            </div>
            <div class="narrow">
              <label for="validation-code">Validation code</label>
              <input id="validation-code" inputmode="numeric" autocomplete="off" required />
            </div>
            <button class="money">Pay prize</button>
          </div>
          <p class="status" role="status"></p>
        </form>
      </div>

      <aside>
        <form id="printer-form" class="printer" aria-label="Printer">
          <div class="printer-slot"></div>
          <section id="paper" aria-label="Paper ticket">
            <p class="hint">The paper ticket prints here.</p>
          </section>
          <div id="printer-actions" class="row" hidden>
            <button id="print-ticket" type="button">Print</button>
            <button>Cancel ticket</button>
          </div>
          <p class="status" role="status"></p>
        </form>
      </aside>

      <section id="tickets" class="card" aria-labelledby="tickets-heading">
        <h2 id="tickets-heading">Tickets to scan</h2>
        <p class="hint">
          Sold by this terminal. Choose one to reprint it, then scan it with the app.
        </p>
        <ul id="ticket-list"></ul>
        <p class="status" role="status"></p>
      </section>
    </main>
  </body>
</html>
