* {
  box-sizing: border-box;
}
body {
  margin: 0;
  color-scheme: dark;
  background: #0b1120;
  color: #f9fafb;
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: #3b82f6;
}
h1,
h2,
p,
pre {
  margin: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 15px;
}
pre {
  white-space: pre-wrap;
  font: inherit;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
.phone {
  width: 406px;
  height: min(860px, 100vh - 32px);
  border: 8px solid #374151;
  border-radius: 32px;
  background: #111827;
}
@media (min-width: 800px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}
.controls {
  flex: 1 1 320px;
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row h1,
.row h2 {
  margin-right: auto;
}
.outlets {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  align-items: start;
  gap: 12px;
}
.card,
.fields {
  display: grid;
  gap: 8px;
}
.card {
  padding: 12px;
  border: 2px solid #4b5563;
  border-radius: 12px;
  background: #1f2937;
}
.muted,
summary {
  color: #9ca3af;
}
summary {
  cursor: pointer;
}
details[open] summary {
  margin-bottom: 8px;
}
button,
select {
  padding: 6px 10px;
  border: 2px solid #4b5563;
  border-radius: 8px;
  background: #111827;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button[aria-pressed='true'],
button.primary {
  background: #2563eb;
}
a {
  color: #93c5fd;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
}
label span {
  flex: 0 0 96px;
}
label input[type='range'] {
  flex: 1;
  width: 0;
}
label output {
  flex: 0 0 56px;
  text-align: right;
}
.wall {
  position: relative;
  display: grid;
  justify-items: center;
  height: 136px;
  padding-top: 8px;
  overflow: hidden;
  border-radius: 8px;
  background: #0b1120;
}
.wall.unplugged {
  opacity: 0.35;
}
.wall .status {
  position: absolute;
  top: 6px;
  left: 8px;
  color: #fcd34d;
  font-size: 12px;
}
.plate {
  display: grid;
  justify-items: center;
  gap: 5px;
  width: 72px;
  height: 92px;
  padding: 7px 6px 4px;
  border: 2px solid #52627a;
  border-radius: 10px;
  background: #273449;
}
.socket {
  display: grid;
  place-items: center;
  width: 38px;
  height: 30px;
  border: 2px solid #52627a;
  border-radius: 11px;
  font-size: 11px;
}
.socket.on {
  border-color: #10b981;
  background: #10b981;
  color: #111827;
}
.leds {
  display: flex;
  gap: 1px;
  width: 100%;
  height: 5px;
}
.leds i {
  flex: 1;
  border-radius: 3px;
  background: #0b1120;
}
.mode-3 {
  animation: fade var(--period) ease-in-out infinite alternate;
}
.mode-4 {
  animation: fade var(--period) steps(2, jump-none) infinite;
}
.mode-5,
.mode-6 {
  animation: rotate-hue var(--period) linear infinite;
}
.mode-7 i:nth-child(even) {
  animation: fade var(--period) infinite alternate;
}
@keyframes fade {
  to {
    opacity: 0.15;
  }
}
@keyframes rotate-hue {
  to {
    filter: hue-rotate(360deg);
  }
}
@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}
