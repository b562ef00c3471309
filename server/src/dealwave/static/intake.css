.hero {
  display: grid;
  gap: 8px;
  padding: 24px 20px;
  border-radius: 26px;
  background: linear-gradient(135deg, #1b5bf5, #12329e);
  color: #ffffff;
}

.hero img {
  margin-bottom: 4px;
  border: 2px solid #ffffff;
  border-radius: 16px;
  background: #ffffff;
  object-fit: contain;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  align-items: start;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.field-heading {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  font-size: 13px;
}

.field-heading label {
  font-weight: 600;
}

.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1.5px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
  scroll-margin: 120px;
}

::placeholder {
  color: var(--secondary);
}

.field > textarea {
  resize: vertical;
}

.field > .code {
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 10px;
  text-align: center;
}

.field > [type='file'] {
  padding: 6px;
  border-style: dashed;
  color: var(--secondary);
  font-size: 14px;
}

::file-selector-button {
  margin-right: 10px;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.note {
  color: var(--secondary);
  font-size: 13px;
  line-height: 18px;
}

.note:empty {
  display: none;
}

.invalid > .note {
  color: var(--danger);
}

.invalid > :is(input, select, textarea) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.check input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary-fill);
}

.card.check:has(:checked) {
  border-color: var(--primary);
}

.attachment {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  padding: 0 14px;
  border-radius: 14px;
  background: var(--success-tint);
  color: var(--success);
  font-size: 13px;
}

.rows {
  display: grid;
  gap: 12px;
}

.rows summary {
  padding: 12px;
  border-radius: 22px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
  text-align: center;
  list-style: none;
  cursor: pointer;
}

/* Only the first closed row shows its Add button. */
.rows [open] summary,
.rows details:not([open]) + details {
  display: none;
}

.rows [open] + [open] {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

ol {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-left: 22px;
  color: var(--secondary);
}
