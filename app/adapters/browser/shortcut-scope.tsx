import type { KeyboardEvent } from 'react';

import type { ShortcutScopeProps } from '@/ports';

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
      // A focused child that is moved or scrolled away would take the keyboard focus with it.
      onFocus={({ currentTarget }) => currentTarget.focus({ preventScroll: true })}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
    >
      {children}
    </div>
  );
}
