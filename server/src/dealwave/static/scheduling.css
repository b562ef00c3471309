.summary {
  gap: 2px;
}

.slot {
  display: flex;
  align-items: center;
  gap: 14px;
  cursor: pointer;
}

.slot:has(input:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.slot input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary-fill);
}

.slot-time {
  display: grid;
  font-variant-numeric: tabular-nums;
}

.slot-time strong {
  font-weight: 600;
}
