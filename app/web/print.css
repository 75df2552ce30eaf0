.printed {
  display: none;
}

@media print {
  html:has(.printed),
  body:has(.printed) {
    height: auto;
    overflow: visible;
  }
  body:has(.printed) > :not(.printed) {
    display: none !important;
  }

  .printed {
    display: block;
    font:
      10pt system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }

  .printed header,
  .printed dl > div {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 1em;
    break-inside: avoid;
  }

  .printed h1 {
    margin: 0;
    font-size: 18pt;
  }

  .printed h2 {
    margin: 1.2em 0 0.3em;
    border-bottom: 1pt solid;
    font-size: 11pt;
    break-after: avoid;
  }

  .printed dl {
    margin: 0;
    columns: 2;
    column-gap: 3em;
  }

  .printed dl > div {
    padding: 0.15em 0;
    border-bottom: 0.5pt dotted gray;
  }

  .printed dd {
    margin: 0;
    font-variant-numeric: tabular-nums;
    text-align: end;
  }
}
