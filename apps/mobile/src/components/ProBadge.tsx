import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge.tsx';

export function ProBadge(): ReactElement {
  return <Badge icon={Lock} label="Pro" />;
}
