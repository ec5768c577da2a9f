import { bytesOfBase64 } from '@jobsite/shared/markup';
import { createRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { parse, type XmlAST } from 'react-native-svg';
import { newId } from '../../device/ids';
import { setOverlayLayer } from '../../stores/overlay-store';

const PATIENCE_MS = 15_000;

function imagesIn(node: XmlAST | string): XmlAST[] {
  if (typeof node === 'string') return [];
  return node.tag === 'image' ? [node] : (node.children as (XmlAST | string)[]).flatMap(imagesIn);
}

/**
 * A PNG of SVG text that has a viewBox, about `width` × `height` pixels. Text is set by the system, so in any script.
 * A phone can only rasterise a mounted view, so one is mounted, all but invisible, until its pictures have loaded.
 */
export async function rasterizeSvg(svg: string, width: number, height: number): Promise<Uint8Array> {
  const id = newId();
  const view = createRef<Svg>();
  const points = { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Uint8Array>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The drawing was not rendered')), PATIENCE_MS);
      const waitingFor = new Set<unknown>([id]);
      const arrived = (part: unknown): void => {
        if (!waitingFor.delete(part) || waitingFor.size > 0) return;
        // iOS takes this size in points, Android in pixels.
        const size = Platform.OS === 'ios' ? points : { width: Math.round(width), height: Math.round(height) };
        view.current?.toDataURL((base64) => resolve(bytesOfBase64(base64)), size);
      };
      const drawing = parse(svg, (root) => {
        for (const image of imagesIn(root)) {
          waitingFor.add(image);
          Object.assign(image.props, { onLoad: () => arrived(image) });
        }
        return root;
      });
      setOverlayLayer(
        id,
        <View aria-hidden style={styles.faint} onLayout={() => arrived(id)}>
          <Svg ref={view} {...drawing?.props} {...points}>
            {drawing?.children}
          </Svg>
        </View>,
      );
    });
  } finally {
    clearTimeout(timer);
    setOverlayLayer(id, null);
  }
}

const styles = StyleSheet.create({ faint: { position: 'absolute', opacity: 0.01, pointerEvents: 'none' } });
