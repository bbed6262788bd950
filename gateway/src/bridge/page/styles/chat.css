.thread {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-height: 160px;
  max-height: clamp(240px, 100vh - 560px, 560px);
  padding: 12px;
  overflow-y: auto;
  border-radius: 8px;
  background: var(--page);
}

.thread .empty {
  margin: auto;
  text-align: center;
}

.bubble {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 12px;
  border-radius: 12px 12px 12px 4px;
  background: var(--surface);
}

.bubble.ship {
  align-self: flex-end;
  border-radius: 12px 12px 4px;
  background: var(--primary-tint);
}

.bubble .sender {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary-text);
  font-size: 0.875rem;
  font-weight: 500;
}

.bubble .body {
  white-space: pre-wrap;
}

.composer-actions {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 8px;
}
