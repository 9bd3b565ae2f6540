import { useEffect, useState } from 'react';

import { Input } from './input';

const SEARCH_DELAY_MS = 200;

interface SearchInputProps {
  label: string;
  /** Called once typing pauses. It must keep its identity between renders. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, onSearch, autoFocus }: SearchInputProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Input
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      inputMode="search"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}
