.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 999px;
  background: var(--border);
  color: var(--ink);
  font-size: 0.75rem;
  font-weight: 500;
}

.strips {
  position: sticky;
  top: 0;
  z-index: 1;
}

.strip {
  display: block;
  padding: 10px max(16px, 50vw - 784px);
  font-weight: 500;
}

a.strip {
  overflow: hidden;
  outline-color: var(--inverse);
  outline-offset: -4px;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:is(.badge, .strip).alarm {
  background: var(--alarm);
  color: var(--inverse);
}

:is(.badge, .strip).message {
  background: var(--secondary);
  color: var(--inverse);
}

:is(.badge, .strip).warning {
  background: var(--warning);
  color: var(--ink);
}

.badge.caution {
  background: var(--caution);
}

.badge.good {
  background: var(--good);
  color: var(--inverse);
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 8px 12px;
  border-left: 4px solid var(--warning);
  border-radius: 4px;
  background: var(--warning-tint);
  font-size: 0.875rem;
}

.notice.alarm {
  border-color: var(--alarm);
  background: var(--alarm-tint);
}

.error {
  color: var(--alarm-text);
  font-size: 0.875rem;
}

.delivery {
  font-size: inherit;
  font-weight: 500;
}

.delivery.queued {
  color: var(--warning-text);
}

.delivery.delivered {
  color: var(--good-text);
}
