import { WARNINGS } from '@smart-cable/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../../utils/theme';
import { Banner } from '../Banner';

const unknownWarning = (code) =>
  `The device has a warning that this version of the app cannot explain (${code}).`;

export function DeviceWarnings({ warnings }) {
  return warnings.map((code) => (
    <Banner
      key={code}
      alert
      icon={TriangleAlert}
      color={code === 'power_while_off' ? colors.bad : colors.caution}
      message={WARNINGS[code] ?? unknownWarning(code)}
    />
  ));
}
