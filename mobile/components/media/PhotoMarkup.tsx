import type { Photo } from '@triplicate/domain/media/photo';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent, type HostInstance } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { CANVAS_UNITS, useMarkup } from '@/hooks/useMarkup';
import { useExplain } from '@/hooks/useShowFailure';
import { FIRST_PEN, PenBar } from './PenBar';
import { Picture } from './Picture';

interface Props {
  photo: Photo;
  /** Called as each stroke begins. */
  onDraw(): void;
  onDone(markupId: string | undefined): void;
  onCancel(): void;
}

export function PhotoMarkup({ photo, onDraw, onDone, onCancel }: Props) {
  const explain = useExplain();
  const canvas = useRef<HostInstance>(null);
  const [pen, setPen] = useState(FIRST_PEN);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [problem, setProblem] = useState<string>();

  const width = Math.min(room.width, room.height * aspectRatio);
  const markup = useMarkup(photo, pen, width);
  const save = () =>
    markup.save(canvas.current).then(onDone, (error) => setProblem(explain(error)));

  function beginStroke(touch: GestureResponderEvent) {
    markup.begin(touch);
    onDraw();
  }

  return (
    <>
      <View className="flex-row items-center p-1">
        <IconButton icon="close" color="white" label="Cancel markup" onPress={onCancel} />
        <Text role="heading" variant="name" color="white" className="flex-1">
          Draw on the photo
        </Text>
        <IconButton icon="checkmark" color="white" label="Save markup" onPress={save} />
      </View>
      {problem && <Notice tone="red" title="Couldn’t save the markup" message={problem} />}

      <View
        className="flex-1 items-center justify-center overflow-hidden"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <View
          ref={canvas}
          collapsable={false}
          aria-label="Drawing area"
          style={{ width, height: width / aspectRatio, pointerEvents: 'box-only' }}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={beginStroke}
          onResponderMove={markup.extend}
        >
          <Picture
            mediaKey={markup.backgroundKey}
            label="The photo"
            onAspectRatio={setAspectRatio}
          />
          <View className="absolute inset-0">
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${CANVAS_UNITS} ${CANVAS_UNITS / aspectRatio}`}
            >
              {markup.strokes.map((stroke, index) => (
                <Path
                  key={index}
                  d={stroke.path}
                  stroke={stroke.color}
                  strokeWidth={stroke.width}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  fill="none"
                />
              ))}
            </Svg>
          </View>
        </View>
      </View>

      <PenBar pen={pen} onChange={setPen} onUndo={markup.undo} />
    </>
  );
}
