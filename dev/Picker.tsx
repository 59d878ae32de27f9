import {useState} from 'react';
import {loadSampleFile, type SampleFile} from './sampleFiles';

type Props = {
  kind: 'images' | 'file';
  samples: SampleFile[];
  /** Called with no files on Cancel. */
  onClose: (files: File[]) => void;
};

/** Stands in for the system's photo picker and file picker. */
export function Picker({kind, samples, onClose}: Props) {
  const [selected, setSelected] = useState<SampleFile[]>([]);
  const chooseSamples = (files: SampleFile[]) =>
    void Promise.all(files.map(loadSampleFile)).then(onClose);

  function renderImage(sample: SampleFile) {
    const others = selected.filter(other => other !== sample);
    return (
      <label key={sample.url}>
        <input
          type="checkbox"
          onChange={event => setSelected(event.target.checked ? [...others, sample] : others)}
        />
        <img src={sample.url} alt="" />
        {sample.name}
      </label>
    );
  }

  function renderFile(sample: SampleFile) {
    return (
      <button key={sample.url} onClick={() => chooseSamples([sample])}>
        {sample.name}
      </button>
    );
  }

  return (
    <div role="dialog" aria-label="System picker" className="picker">
      <h2>System picker (stand-in)</h2>
      <div className="buttons">
        <button onClick={() => onClose([])}>Cancel</button>
        {kind === 'images' && <button onClick={() => chooseSamples(selected)}>Add selected</button>}
        {kind === 'images' && (
          <button onClick={() => chooseSamples(samples)}>Add all samples</button>
        )}
      </div>
      <input
        type="file"
        aria-label="From this computer"
        multiple={kind === 'images'}
        onChange={event => onClose(Array.from(event.target.files ?? []))}
      />
      {kind === 'file' && <span>Encrypted samples use the password “correct horse battery”.</span>}
      {samples.map(kind === 'images' ? renderImage : renderFile)}
    </div>
  );
}
