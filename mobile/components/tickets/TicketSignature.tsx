import type { Signature } from '@triplicate/domain/signatures/signature';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/Section';
import { SignatureView } from '@/components/signatures/SignatureView';

export function TicketSignature({
  signature,
  children,
}: {
  signature: Signature;
  children?: ReactNode;
}) {
  return (
    <Section title="Client signature">
      <View className="rounded-card bg-card p-4">
        <SignatureView signature={signature} />
      </View>
      {children}
    </Section>
  );
}
