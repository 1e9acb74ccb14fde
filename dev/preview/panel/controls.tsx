import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <fieldset className="row">
      <legend>{label}</legend>
      {options.map((option) => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </fieldset>
  );
}

interface TextFormProps {
  label: string;
  defaultValue: string;
  pattern: string;
  action: string;
  onSubmit: (text: string) => void;
}

export function TextForm({ label, defaultValue, pattern, action, onSubmit }: TextFormProps) {
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(String(new FormData(event.currentTarget).get('text')));
      }}
    >
      <label>
        {label}
        <input
          key={defaultValue}
          name="text"
          defaultValue={defaultValue}
          pattern={pattern}
          required
        />
      </label>
      <button>{action}</button>
    </form>
  );
}

export function CopyButton({ text, className }: { text: string; className?: string }) {
  return (
    <button
      className={className}
      title="Copy"
      onClick={() => void navigator.clipboard.writeText(text)}
    >
      {text}
    </button>
  );
}
