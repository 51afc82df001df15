import { defineMessages } from '../define-messages';

export default defineMessages({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    locate: 'Show my location',
    youAreHere: 'You are here',
    locationRefused: 'Location is off for Duru. The map works without it.',
    locationOutsideMap: 'Your location will show once you are in Europe.',
    cluster: '{{total}} places around {{name}}',
  },
  ko: {
    zoomIn: '지도 확대',
    zoomOut: '지도 축소',
    locate: '내 위치 보기',
    youAreHere: '현재 위치',
    locationRefused: '위치 권한이 꺼져 있어요. 지도는 그대로 쓸 수 있어요.',
    locationOutsideMap: '유럽에 도착하면 현재 위치가 표시돼요.',
    cluster: '{{name}} 주변 {{total}}곳',
  },
});
