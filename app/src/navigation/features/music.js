import Music from 'lucide-react-native/icons/music';
import MiniPlayer from '../../components/music/MiniPlayer.js';
import { MUSIC_ROUTES } from '../../constants/routes/files.js';
import MusicScreen from '../../screens/music/MusicScreen.js';
import NumberScreen from '../../screens/music/NumberScreen.js';

const { tab, number } = MUSIC_ROUTES;

export default {
  routes: [
    { name: tab, path: 'music', component: MusicScreen, tab: { label: 'Music', icon: Music } },
    {
      name: number,
      path: 'numbers/:numberId',
      title: 'Number',
      component: NumberScreen,
      inProduction: true,
      parent: tab,
    },
  ],
  aboveTabs: [MiniPlayer],
};
