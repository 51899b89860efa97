/** Word pastes a list as plain paragraphs, each opening with a typed bullet or number. */
export function withRealLists(html: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const markers = page.querySelectorAll('p [style*="mso-list"][style*="Ignore"]');
  for (const marker of markers) {
    const paragraph = marker.closest('p');
    if (!paragraph) continue;
    const tag = /[\p{L}\p{N}][.)-]/u.test(marker.textContent) ? 'ol' : 'ul';
    const previous = paragraph.previousElementSibling;
    const list = previous?.localName === tag ? previous : page.createElement(tag);
    marker.remove();
    paragraph.before(list);
    list.appendChild(page.createElement('li')).append(paragraph);
  }
  return markers.length > 0 ? page.body.innerHTML : html;
}
