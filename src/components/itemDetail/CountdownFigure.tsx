import { useCountdown } from '../../hooks/watchlist';
import { KeyFigure } from './KeyFigure';

interface CountdownFigureProps {
  endTime: string;
}

export function CountdownFigure({ endTime }: CountdownFigureProps) {
  const { text, spokenText, tone } = useCountdown(endTime);
  return (
    <KeyFigure
      label="Time left"
      value={text}
      spokenText={spokenText}
      tone={tone}
    />
  );
}
