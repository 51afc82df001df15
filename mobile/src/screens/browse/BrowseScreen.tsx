export default function BrowseScreen() {
  return null;
}
