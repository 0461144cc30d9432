import { clsx } from 'clsx';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { Text } from '@/components/Text';
import { InvalidFieldsContext } from '@/context/InvalidFieldsContext';

export interface FieldProps {
  label: string;
  required?: boolean;
  error?: string;
}

export interface InputProps<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

export function inputBox(error: string | undefined): string {
  return clsx(
    'rounded-card border px-4',
    error ? 'border-danger bg-invalid' : 'border-outline bg-card',
  );
}

/** A label above an input, and its error below. */
export function Field({ label, required, error, children }: FieldProps & { children: ReactNode }) {
  const ref = useRef<HostInstance>(null);
  const invalidFields = use(InvalidFieldsContext);

  useEffect(() => {
    const field = ref.current;
    if (!error || !field) return;

    invalidFields?.set(field, error);
    return () => void invalidFields?.delete(field);
  }, [error, invalidFields]);

  return (
    <View ref={ref} collapsable={false} className="gap-2">
      <Text variant="label">
        {label}
        {required && (
          <Text variant="label" color="danger">
            &nbsp;*
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
