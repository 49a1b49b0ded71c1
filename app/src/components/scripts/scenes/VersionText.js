import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useProductionApi } from '../../../hooks/useProduction.js';
import { useRequest } from '../../../hooks/useRequest.js';
import { Button, Loaded, Stack } from '../../kit/index.js';
import Credit from '../Credit.js';
import SceneLines from '../SceneLines.js';

/** One earlier version of a scene, in full. */
export default function VersionText({ version, onRestore, onBack }) {
  const api = useProductionApi();
  const request = useRequest(() => api.get(`/pages/${version.pageId}/versions/${version.id}`));

  return (
    <>
      <Stack grow>
        <Loaded request={request}>
          {({ text }) => <SceneLines text={text} caption={<Credit of={version} />} />}
        </Loaded>
      </Stack>
      <Stack row wrap style={styles.footer}>
        <Button grow kind="secondary" title="All versions" onPress={onBack} />
        <Button
          grow
          title="Restore"
          disabled={!request.data}
          onPress={() => onRestore(request.data.text)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.gap },
});
