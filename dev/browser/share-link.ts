/** Desktop browsers have no share sheet, so the link opens in a new tab. */
export async function shareLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
