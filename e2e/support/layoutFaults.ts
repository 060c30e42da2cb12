// Both functions run in the page, so neither can use anything outside itself.

/** Controls that are too small for a thumb, or that no scrolling brings under one. */
export function findControlFaults(top) {
  const CONTROLS =
    "a[href], button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]";
  const LEAST_SIDE = 43.5;
  const LEAST_SCROLLING_SHARE = 1 / 3;
  const scrollerOf = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : scrollerOf(element.parentElement));

  function canBeReached(control) {
    const scroller = scrollerOf(control.parentElement);
    const { scrollTop, scrollLeft } = scroller ?? {};
    const { left, right } = control.getBoundingClientRect();
    if (scroller) control.scrollIntoView({ block: "center" });
    const { top, height } = control.getBoundingClientRect();
    const hit = document.elementFromPoint((left + right) / 2, top + height / 2);
    if (scroller) Object.assign(scroller, { scrollTop, scrollLeft });
    const isPassedOver = getComputedStyle(control).pointerEvents === "none";
    return (
      left > -1 &&
      right < innerWidth + 1 &&
      (isPassedOver ? hit !== null : control.contains(hit))
    );
  }

  const faults = [];
  for (const control of top.querySelectorAll(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (width === 0 || control.closest("[aria-hidden=true], [inert]")) continue;
    if (control.parentElement.closest(CONTROLS) || name === "Dismiss") continue;
    if (width < LEAST_SIDE || height < LEAST_SIDE)
      faults.push(`"${name}" is ${Math.round(width)} x ${Math.round(height)}`);
    if (!canBeReached(control)) faults.push(`"${name}" cannot be reached`);
  }
  for (const part of top.querySelectorAll("div")) {
    const { clientHeight, scrollHeight } = part;
    if (
      scrollerOf(part) === part &&
      scrollHeight > clientHeight &&
      clientHeight < innerHeight * LEAST_SCROLLING_SHARE
    )
      faults.push(`Bars leave ${clientHeight} points for what scrolls`);
  }
  return faults;
}

/** Text that is cut short, leaves its box or the screen, breaks inside a word, or lies over other text. */
export function findTextFaults(top) {
  /** Longer runs, such as a link, have to break somewhere. */
  const WORDS = /(?<!\S)[\p{L}\d,.:+']{2,14}(?!\S)/gu;
  const COVERED_SCREEN = "[inert], [aria-hidden=true]:has([role=heading])";
  const closest = (element, matches) =>
    element &&
    (matches(getComputedStyle(element))
      ? element
      : closest(element.parentElement, matches));
  const scrolls = ({ overflow }) => /auto|scroll/.test(overflow);
  const isBox = (style) =>
    style.overflow !== "visible" ||
    style.borderLeftWidth !== "0px" ||
    style.backgroundColor !== "rgba(0, 0, 0, 0)";

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A line's box is taller than its letters.
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) =>
        new DOMRect(x, y + height / 5, width, height * 0.6),
    );
  }

  function faultOf({ element, words, layer }) {
    const box = closest(element, isBox) ?? document.documentElement;
    const edges = box.getBoundingClientRect();
    const slidesSideways =
      layer && getComputedStyle(layer).overflowY === "hidden";
    for (const { text, lines } of words) {
      if (lines.length > 1 && text.match(WORDS)) return `breaks in "${text}"`;
      for (const { left, right, top, bottom } of lines) {
        if (
          !slidesSideways &&
          (left < Math.max(0, edges.left) - 1 ||
            right > Math.min(innerWidth, edges.right) + 1)
        )
          return "is cut off or runs out sideways";
        if (box !== layer && (top < edges.top - 1 || bottom > edges.bottom + 1))
          return "is cut off or runs out below";
      }
    }
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

  const faults = [];
  const texts = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    // A live region for screen readers has no size.
    if (closest(element, ({ clipPath }) => clipPath !== "none")) continue;
    const seen = { opacityProperty: true, visibilityProperty: true };
    if (element.closest(COVERED_SCREEN)) continue;
    // Also when it is unseen: a number's copy shows whether its input has room.
    if (
      getComputedStyle(element).textOverflow === "ellipsis" &&
      element.scrollWidth > element.clientWidth
    )
      faults.push(`"${node.data}" ends in an ellipsis`);
    if (!element.checkVisibility(seen)) continue;
    const words = [...node.data.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      lines: linesOf(node, index, index + text.length),
    }));
    const lines = words.flatMap((word) => word.lines);
    const layer = closest(element, scrolls);
    texts.push({ node, element, words, lines, layer });
  }

  for (const [index, text] of texts.entries()) {
    const covered = texts
      .slice(0, index)
      .find(
        ({ layer, lines }) =>
          layer === text.layer &&
          lines.some((a) => text.lines.some((b) => overlap(a, b))),
      );
    const fault = covered ? `lies over "${covered.node.data}"` : faultOf(text);
    if (fault) faults.push(`"${text.node.data}" ${fault}`);
  }
  return faults;
}
