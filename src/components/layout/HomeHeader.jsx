import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSession } from '../../contexts/session-context';
import { useTeam } from '../../hooks/use-team';
import { spacing } from '../../theme';
import { BrandMark } from '../ui/BrandMark';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { PressableScale } from '../ui/PressableScale';
import { Spinner } from '../ui/Spinner';
import { ScreenHeader } from './ScreenHeader';

/**
 * The header of a home tab. The Plan gate pushes Team and Settings on a stack,
 * where they get a back button instead.
 */
export function HomeHeader({ title, isRefreshing = false }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: team } = useTeam();

  if (navigation.getState().type === 'stack') {
    return <ScreenHeader title={title} subtitle={team?.name} />;
  }
  return (
    <ScreenHeader
      title={title}
      titleVariant="title"
      subtitle={team?.name}
      leading={<BrandMark />}
      trailing={
        <>
          {isRefreshing && <Spinner label="Refreshing" />}
          <PressableScale
            aria-label="Your profile"
            onPress={() => navigation.navigate('Settings')}
            style={styles.profile}
          >
            <InitialsAvatar
              name={user.displayName}
              size="small"
              tone="primary"
            />
          </PressableScale>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  profile: {
    marginLeft: spacing.sm,
    marginRight: -spacing.xs,
    padding: spacing.xs,
  },
});
