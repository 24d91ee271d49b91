import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatDuration } from '@/i18n/dates';
import { resampleLevels } from './audio-levels';
import { Waveform } from './Waveform';

const BAR_COUNT = 26;
/** Shorter than the row's swipe to reply, so that a drag on the waveform seeks. */
const DRAG_DISTANCE_PX = 8;
const ACCESSIBILITY_STEP_SEC = 5;

interface SeekBarProps {
  waveform: readonly number[] | null;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** A waveform to tap or drag. It seeks on release. */
export function SeekBar({ waveform, positionSec, durationSec, onSeek }: SeekBarProps) {
  const { t } = useTranslation('voice');
  const levels = useMemo(() => resampleLevels(waveform ?? [], BAR_COUNT), [waveform]);
  const widthPx = useRef(1);
  const [draggedSec, setDraggedSec] = useState<number>();

  const clampPosition = (valueSec: number) => Math.min(durationSec, Math.max(0, valueSec));
  const getPositionAt = (x: number) => clampPosition((x / widthPx.current) * durationSec);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_DISTANCE_PX, DRAG_DISTANCE_PX])
      .failOffsetY([-DRAG_DISTANCE_PX, DRAG_DISTANCE_PX])
      .onUpdate(({ x }) => setDraggedSec(getPositionAt(x)))
      .onEnd(({ x }, isCompleted) => isCompleted && onSeek(getPositionAt(x)))
      .onFinalize(() => setDraggedSec(undefined)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_DISTANCE_PX)
      .onStart(({ x }) => onSeek(getPositionAt(x))),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t('positionValue', {
          position: formatDuration(positionSec),
          duration: formatDuration(durationSec),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={({ nativeEvent }) => (widthPx.current = nativeEvent.layout.width)}
        className="h-touch flex-1 select-none justify-center"
      >
        <Waveform
          levels={levels}
          progress={(draggedSec ?? positionSec) / durationSec}
          className="justify-between"
        />
      </View>
    </GestureDetector>
  );
}
