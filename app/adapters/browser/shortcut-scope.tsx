import type { FocusEvent, KeyboardEvent } from 'react';

import type { ShortcutScopeProps } from '@/ports';

/** A clicked child that is moved or scrolled away would take the keyboard focus with it. */
function reclaimFocus({ target, currentTarget }: FocusEvent<HTMLElement>) {
  // A child that Tab has reached keeps the focus, or Tab could never leave the scope.
  if (!target.matches(':focus-visible')) currentTarget.focus({ preventScroll: true });
}

export function ShortcutScope({ label, shortcuts, children }: ShortcutScopeProps) {
  function runShortcut(event: KeyboardEvent) {
    const keys = [
      (event.ctrlKey || event.metaKey) && 'Control',
      event.shiftKey && 'Shift',
      event.key,
    ];
    const shortcut = shortcuts[keys.filter(Boolean).join('+')];
    if (!shortcut) return;
    event.preventDefault();
    shortcut();
  }

  return (
    <div
      role="application"
      aria-label={label}
      tabIndex={0}
      onKeyDown={runShortcut}
      onFocus={reclaimFocus}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
    >
      {children}
    </div>
  );
}
