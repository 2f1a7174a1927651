interface ChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: string;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label className="row">
      <span>{label}</span>
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([key, text]) => (
          <option key={key} value={key}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
