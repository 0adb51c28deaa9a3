@font-face {
  font-family: Saira;
  src: url('../packages/saira-400.ttf');
}
@font-face {
  font-family: Saira;
  font-weight: 600 700;
  src: url('../packages/saira-600.ttf');
}

:root {
  color-scheme: dark;
  --background: #0b0e1e;
  --card: #151d36;
  --raised: #1e2848;
  --border: #ffffff12;
  --muted: #b8c5d9;
  --primary: #6a4df4;
  --link: #a995ff;
  --money: #2bd98b;
  --error: #ff7a85;
}

[data-game='main'] {
  --game: #fbbf24;
}
[data-game='bonus'] {
  --game: #38bdf8;
}
[data-game='order'] {
  --game: #ff8a3d;
}
[data-game='keno'] {
  --game: #ff6fa5;
}
[data-game='target'] {
  --game: #4fd1c5;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden],
.status:empty,
.print-name:empty {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

body {
  max-width: 1160px;
  margin: auto;
  padding: 0 16px 32px;
  background: var(--background);
  font:
    15px/1.4 Saira,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 20px 0;
}
h1 {
  flex: 1 1 240px;
  font-size: 26px;
}
h1 span {
  margin-left: 8px;
  color: var(--muted);
  font-size: 16px;
  font-weight: 400;
  white-space: nowrap;
}
h2 {
  font-size: 18px;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
}
aside {
  flex: 0 1 380px;
  margin: 0 auto;
}

.steps {
  display: grid;
  flex: 1 1 480px;
  align-content: start;
  gap: 12px;
  min-width: 0;
  counter-reset: step;
}
.steps h2::before {
  display: inline-block;
  width: 26px;
  margin-right: 10px;
  border-radius: 50%;
  background: var(--primary);
  font-size: 14px;
  line-height: 26px;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
.card {
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.chip {
  padding: 8px 14px;
  border-radius: 10px;
  background: var(--raised);
  font-weight: 600;
}
.hint {
  margin: 4px 0 8px;
  color: var(--muted);
  font-size: 14px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.row + .row {
  margin-top: 8px;
}
.row > input,
.row > select,
.wide {
  flex: 2 1 220px;
  width: auto;
}
.narrow {
  flex: 1 1 120px;
}
.status {
  margin-top: 12px;
  color: var(--money);
  font-weight: 600;
}
.status.error {
  color: var(--error);
}

fieldset {
  min-width: 0;
  border: 0;
}
label {
  display: block;
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 600;
}
button,
input,
select {
  min-height: 46px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: inherit;
  font: inherit;
}
input,
select {
  width: 100%;
  border-color: #ffffff2e;
  background: var(--background);
}
button {
  padding: 0 20px;
  background: var(--raised);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(1.15);
}
button:disabled,
select:disabled,
[aria-busy='true'] button {
  opacity: 0.5;
  pointer-events: none;
}
button.primary {
  background: var(--primary);
}
button.money {
  background: var(--money);
  color: var(--background);
}
video {
  width: 100%;
  max-height: 280px;
  margin-bottom: 8px;
  border-radius: 14px;
  background: #000;
}

.overline {
  margin-top: 10px;
  color: var(--game);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.print-name {
  width: fit-content;
  font-size: 24px;
  font-weight: 700;
}
.amount {
  flex: 1;
  margin-right: 8px;
  font-size: 30px;
  font-weight: 700;
  line-height: 46px;
  text-align: right;
}
.lines {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 28px;
  margin: 8px 0 10px;
  list-style: none;
}
.lines li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
.line-label {
  width: 16px;
  color: var(--muted);
}
.ball {
  width: 32px;
  border-radius: 50%;
  background: radial-gradient(circle at 32% 26%, #ffffffc0, transparent 45%) var(--game);
  color: var(--background);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

.printer {
  position: sticky;
  top: 16px;
  text-align: center;
}
.printer .row {
  justify-content: center;
  margin-top: 12px;
}
.printer-slot {
  height: 22px;
  border: 7px solid var(--raised);
  border-radius: 11px;
  background: #000;
}
#paper {
  margin: -11px 16px 0;
  overflow: hidden;
}
#paper .hint {
  margin: 11px 0 0;
  padding: 140px 16px;
  border: 1px dashed #ffffff2e;
  border-top: 0;
  border-radius: 0 0 14px 14px;
}
#paper svg {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 0 0 6px 6px;
}

#tickets {
  flex: 1 1 100%;
}
#ticket-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 8px;
  list-style: none;
}
#ticket-list button {
  width: 100%;
  height: 100%;
  padding: 10px 14px;
  border-left: 4px solid var(--game);
  text-align: left;
}
#ticket-list small {
  display: block;
  color: var(--muted);
  font-weight: 400;
}

@media (prefers-reduced-motion: no-preference) {
  #paper svg {
    animation: feed-paper 0.6s ease-out;
  }
}

@keyframes feed-paper {
  from {
    transform: translateY(-100%);
  }
}

@media print {
  :root {
    color-scheme: light;
    --background: #fff;
  }
  header,
  .steps,
  #tickets,
  .printer > :not(#paper) {
    display: none;
  }
  #paper {
    width: 80mm;
    margin: 0;
  }
}
