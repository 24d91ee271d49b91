import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';

const ACTIVATION_DISTANCE_PX = 20;
const VERTICAL_TOLERANCE_PX = 12;
const REPLY_DISTANCE_PX = 48;
const MAXIMUM_DISTANCE_PX = 72;

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps) {
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_DISTANCE_PX)
    .failOffsetY([-VERTICAL_TOLERANCE_PX, VERTICAL_TOLERANCE_PX])
    .onUpdate(({ translationX }) => {
      distance.value = Math.min(Math.max(translationX, 0), MAXIMUM_DISTANCE_PX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE_PX) scheduleOnRN(onReply);
      distance.value = withTiming(0, { duration: 160 });
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.value }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={contentStyle}>
        {/* Outside the screen until the row moves. */}
        <View aria-hidden className="absolute inset-y-0 -left-10 justify-center">
          <Icon name="reply" color="link" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
