import type { ReactNode } from 'react';
import { getWikiArticleUrl } from '../../src/game/wikiUrls';
import type { WebViewProps } from '../../src/services/WebView';
import { getWikiPageTitle } from '../../src/tools/wiki/getWikiPageTitle';
import { ScrollBody } from '../../src/ui/Screen';
import { Text } from '../../src/ui/Text';
import { useFakePageHistory } from '../fakes/useFakePageHistory';
import { getPreviewConfig } from './previewConfig';

const SAMPLE_LINKS = [
  ...['Abyssal whip', 'Slayer training', 'Zulrah'].map((title) => ({
    label: title,
    url: getWikiArticleUrl(title),
  })),
  { label: 'A link to another site', url: 'https://example.com/' },
];

/** A stand-in page that requests nothing. Only the live preview frames the real page. */
export function PreviewWebView(props: WebViewProps): ReactNode {
  const { url, followLink } = useFakePageHistory(props);
  if (getPreviewConfig().isLive) {
    const style = { flex: 1, border: 0 };
    return (
      <iframe title="Web page" src={url} sandbox="allow-scripts allow-same-origin" style={style} />
    );
  }
  return (
    <ScrollBody style={{ backgroundColor: props.backgroundColor }}>
      <Text role="heading" variant="title">
        {getWikiPageTitle(url) ?? 'Web page'}
      </Text>
      <Text color="textMuted">{`The preview’s stand-in for ${url}. A phone shows the real page here.`}</Text>
      {SAMPLE_LINKS.map((link) => (
        <Text key={link.url} role="link" color="info" onPress={() => followLink(link.url)}>
          {link.label}
        </Text>
      ))}
    </ScrollBody>
  );
}
