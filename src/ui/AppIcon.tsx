import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

/** The drawing of assets/app-icon.svg, with the system's rounded corners. */
export function AppIcon({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id="background" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#12A58E" />
          <Stop offset="1" stopColor="#07594F" />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={22.5} fill="url(#background)" />
      <Path d="M41 14h18l2 13H39zM39 73h22l-2 13H41z" fill="#FFFFFF" fillOpacity={0.4} />
      <Circle cx={50} cy={50} r={24} fill="#0B7A6B" stroke="#6FC4B7" strokeWidth={6} />
      <Path
        d="M50 26A24 24 0 1 1 26.365 54.168"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={50} cy={46.5} r={5.5} fill="#FFFFFF" />
      <Path d="M47.4 49h5.2L54 60h-8z" fill="#FFFFFF" />
    </Svg>
  );
}
