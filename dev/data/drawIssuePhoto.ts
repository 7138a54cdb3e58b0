import sharp from 'sharp';

const TILED_ROOM = `
<defs>
  <pattern id="tiles" width="50" height="50" patternUnits="userSpaceOnUse">
    <rect width="50" height="50" fill="#DCE7E8" stroke="#C3D1D3" stroke-width="2"/>
  </pattern>
  <radialGradient id="vignette" r="0.75">
    <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/>
  </radialGradient>
</defs>
<rect width="400" height="300" fill="url(#tiles)"/>
<rect y="225" width="400" height="75" fill="#A9A49B"/><rect y="218" width="400" height="9" fill="#7F7B74"/>`;

const SCENES = {
  leakingSink: `
<ellipse cx="215" cy="272" rx="115" ry="17" fill="#8FC3D9"/>
<path d="M200 60V32q0-14 16-14t16 16" fill="none" stroke="#8A969B" stroke-width="9" stroke-linecap="round"/>
<path d="M200 110v38q0 16 16 16t16-16v-8h50" fill="none" stroke="#8A969B" stroke-width="13"/>
<path d="M105 66h190q-8 52-95 52t-95-52" fill="#F1F4F4"/><rect x="95" y="56" width="210" height="16" rx="7" fill="#FFF"/>
<path d="M214 174q9 14 0 17-9-3 0-17m0 22q9 14 0 17-9-3 0-17" fill="#3D9BC7"/>
<path d="M178 222h72l-8 54h-56z" fill="#D5483C"/><ellipse cx="214" cy="222" rx="36" ry="7" fill="#9E2F26"/>`,
  wetFloor: `
<ellipse cx="150" cy="268" rx="125" ry="22" fill="#8FC3D9"/>
<path d="M262 95h30l42 160h-22z" fill="#C99A12"/><path d="M222 88h66l22 184h-20l-3-16h-64l-3 16h-20z" fill="#F6C623"/>
<rect x="238" y="99" width="34" height="10" rx="5" fill="#8A6A0C"/>
<path d="M255 145l32 58h-64zm0 22v16m0 10v1" fill="none" stroke="#222" stroke-width="6" stroke-linejoin="round" stroke-linecap="round"/>`,
  emptyShelf: `
<path d="M70 25v245M330 25v245" stroke="#6F7A7E" stroke-width="9"/>
<path d="M60 95h280M60 165h280M60 238h280" stroke="#B98A55" stroke-width="11"/>
<rect x="100" y="48" width="15" height="42" rx="3" fill="#A9825A"/>
<path d="M272 160v-28l8-12h12l8 12v28z" fill="#3D9BC7"/><path d="M268 107h26v13h-14v-5h-12z" fill="#FFF"/>
<path d="M105 233v-40h80v40zm0-40l-18-14m98 14l18-14" fill="#CBA574" stroke="#A9825A" stroke-width="4"/>`,
};

export type SceneName = keyof typeof SCENES;

/** An illustration that takes the place of a cleaner's photo, as JPEG bytes. */
export function drawIssuePhoto(sceneName: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
${TILED_ROOM}${SCENES[sceneName]}<rect width="400" height="300" fill="url(#vignette)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
