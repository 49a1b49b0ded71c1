import Drama from 'lucide-react-native/icons/drama';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { useNews } from '../../hooks/company/useNews.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProductionId } from '../../hooks/useProduction.js';
import { useStore } from '../../hooks/useStore.js';
import { Badge, Row } from '../kit/index.js';
import { newsInWords } from './newsInWords.js';

function OtherProduction({ id }) {
  const navigator = useNavigator();
  const news = useNews(id);
  const name = useStore('views', (views) => views[id]?.tables.productions.get(id)?.name);
  const words = newsInWords(news);
  if (!words) return null;
  return (
    <Row
      icon={Drama}
      tone="title"
      title={`In ${name}`}
      subtitle={words}
      trailing={<Badge count={news.waiting} />}
      onPress={() => navigator.open(COMPANY_ROUTES.tab, { productionId: id }, { replace: true })}
    />
  );
}

/** A row for each of the person's other productions that has news for them. */
export default function NewsElsewhere() {
  const openId = useProductionId();
  const productions = useStore('directory', (state) => state.productions) ?? [];
  return productions.map(({ id }) => id !== openId && <OtherProduction key={id} id={id} />);
}
