.widgets {
  display: grid;
  flex: none;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  width: 330px;
  color-scheme: light dark;
  white-space: nowrap;
}

@media (max-width: 1100px) {
  .widgets {
    display: none;
  }
}

.widgets :is(h2, section) {
  grid-column: span 2;
}

.widgets :is(section, .shortcut) {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  gap: 8px;
  min-width: 0;
  min-height: 125px;
  padding: 16px;
  border-radius: 22px;
  background: light-dark(#ffffff, #141a28);
  color: light-dark(#0e1526, #f1f4fa);
}

.widgets h3 {
  margin: 0;
  padding-left: 28px;
  background: url('../server/src/dealwave/static/icon.svg') 0 / 20px no-repeat;
  font: 14px/20px Inter-SemiBold;
}

.widgets a {
  display: flex;
  align-items: center;
  gap: 8px;
  color: inherit;
  text-decoration: none;
}

.widgets :is(b, span, small) {
  overflow: hidden;
  text-overflow: ellipsis;
}

.widgets :is(b, time, mark, i) {
  font: 14px/19px Inter-SemiBold;
}

.widgets :is(time, mark) {
  color: light-dark(#1b5bf5, #7ba3ff);
}

.shell .widgets :is(p, small) {
  color: light-dark(#5a6478, #9ba6bb);
}

.widgets p {
  margin: auto;
}

.widgets i {
  flex: none;
  width: 26px;
  border-radius: 7px;
  color: #ffffff;
  font-size: 11px;
  line-height: 26px;
  text-align: center;
}

.widgets mark {
  margin-left: auto;
  padding: 1px 9px;
  border-radius: 12px;
  background: light-dark(#e6eeff, #17264b);
  font-size: 12px;
}

.widgets .success {
  background: light-dark(#dff6ec, #0e2e27);
  color: light-dark(#05744f, #4fd8a7);
}

.widgets .warning {
  background: light-dark(#fdf1da, #33270f);
  color: light-dark(#9a5205, #f6bd5b);
}

.widgets .accessory {
  position: absolute;
  right: 16px;
}

.widgets footer {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  margin-top: auto;
  padding: 8px 12px;
  border-radius: 12px;
  background: light-dark(#f3f5f9, #090d16);
}

.widgets .shortcut {
  gap: 2px;
  color: #ffffff;
  font-size: 11px;
}

.widgets .shortcut b {
  width: 90px;
  margin-top: auto;
  font-size: 17px;
  line-height: 22px;
  white-space: normal;
}

.widgets .shortcut i {
  width: 48px;
  border-radius: 24px;
  background: #ffffff33;
  font: 24px/48px Lucide;
}

.widgets .record {
  background: light-dark(#0e1526, #2a3550);
}

.widgets .record i {
  background: #d92d20;
}

.widgets .record i::before {
  content: '\e118';
}

.widgets .assistant {
  background: light-dark(#1b5bf5, #2f68f6);
}

.widgets .assistant i::before {
  content: '\e412';
}
