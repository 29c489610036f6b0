import { GlassSurface } from './GlassSurface';
import { Icon, type IconName } from './Icon';
import { SceneText } from './SceneText';
import { Sprite } from './Sprite';
import { styles } from './styles/GlassAction.styles';
import { Touchable } from './Touchable';

const DIAMETERS = { small: 46, regular: 54, main: 70 };
const SPRITE_RATIO = 0.68;

interface GlassActionProps {
  /** An Ionicons name, or an image from `constants/art`. */
  icon: IconName | number;
  label: string;
  onPress(): void;
  size?: keyof typeof DIAMETERS;
  isLabelVisible?: boolean;
  isExpanded?: boolean;
}

/** The round button of scenes. */
export function GlassAction({
  icon,
  label,
  onPress,
  size = 'regular',
  isLabelVisible,
  isExpanded,
}: GlassActionProps) {
  const diameter = DIAMETERS[size];

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.action}
    >
      <GlassSurface style={{ width: diameter, height: diameter }}>
        {typeof icon === 'string' ? (
          <Icon name={icon} size={24} />
        ) : (
          <Sprite source={icon} size={Math.round(diameter * SPRITE_RATIO)} />
        )}
      </GlassSurface>
      {isLabelVisible && (
        <SceneText variant="label" isCentered numberOfLines={2}>
          {label}
        </SceneText>
      )}
    </Touchable>
  );
}
