export default function StudioScreen() {
  return null;
}
