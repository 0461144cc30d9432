import {
  stackedRows,
  type Block,
  type LabelledText,
  type PrintedDocument,
} from '@triplicate/domain/documents/document';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

function Lines({ title, lines }: { title?: string; lines: LabelledText[] }) {
  return (
    <View className="gap-1 rounded-card border border-divider p-3">
      {title ? <Text variant="name">{title}</Text> : null}
      {lines.map(({ label, text }, index) => (
        <View key={index} className="flex-row justify-between gap-4">
          <Text variant="detail" color="secondary" className="max-w-[50%]">
            {label}
          </Text>
          <Text variant="label" className="flex-1 text-right">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

function BlockView({ block }: { block: Block }) {
  switch (block.type) {
    case 'heading':
      return (
        <Text role="heading" variant="heading" color="accent">
          {block.text}
        </Text>
      );
    case 'answer':
      return (
        <Labelled label={block.label}>
          <Text>{block.text}</Text>
        </Labelled>
      );
    case 'table':
      return (
        <Labelled label={block.label}>
          {stackedRows(block).map(({ title, cells }, index) => (
            <Lines key={index} title={title} lines={cells} />
          ))}
        </Labelled>
      );
    case 'totals':
      return <Lines lines={block.lines} />;
    case 'photos':
      return (
        <Labelled label={block.label}>
          {block.photos.map(({ key, caption }, index) => (
            <View key={key} className="gap-1">
              <View className="h-56 overflow-hidden rounded-card bg-grey-tint">
                <Picture mediaKey={key} label={caption || `Photo ${index + 1}`} fit="contain" />
              </View>
              {caption ? <Text variant="detail">{caption}</Text> : null}
            </View>
          ))}
        </Labelled>
      );
    case 'signatures':
      return (
        <Labelled label={block.label}>
          {block.signatures.map(({ key, name, time }) => (
            <Lines key={key} title={name} lines={[{ label: 'Signed', text: time }]} />
          ))}
        </Labelled>
      );
    case 'pageBreak':
      return null;
  }
}

/** All that a document says, for a client to read on the device before signing. */
export function DocumentView({ document }: { document: PrintedDocument }) {
  return (
    <View className="gap-4">
      <View>
        <Text variant="label" color="accent">
          {document.company.name}
        </Text>
        <Text role="heading" variant="title">
          {document.title}
        </Text>
      </View>
      <Lines lines={document.facts} />
      {document.blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </View>
  );
}
