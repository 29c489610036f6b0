"""Trains the heads on the extracted features and writes them with their manifest."""

import argparse
import json
from pathlib import Path

from dataset import Condition, Dataset, get_condition, load_dataset
from export_head import write_head
from heads import train_condition_head, train_plant_head, train_species_head

HOST_FOLD_COUNT = 3


def list_conditions(dataset: Dataset) -> list[Condition]:
    return sorted({get_condition(dataset, row_index) for row_index in range(len(dataset.kinds))})


def write_json(value, output_path: Path) -> None:
    output_path.write_text(json.dumps(value, indent=2) + "\n", encoding="utf-8")


def write_model(dataset: Dataset, output_directory: Path) -> None:
    species_names = sorted(set(dataset.species.tolist()) - {""})
    conditions = list_conditions(dataset)
    manifest = {
        "species": species_names,
        "conditions": [
            {"host": condition.host or None, "code": condition.code} for condition in conditions
        ],
    }
    heads = {
        "plant": train_plant_head(dataset),
        "species": train_species_head(dataset, species_names),
        "condition": train_condition_head(dataset, conditions, excluded_hosts=[]),
    }
    for name, head in heads.items():
        write_head(head, dataset.feature_mean, output_directory / f"{name}-head.onnx")
    write_json(manifest, output_directory / "manifest.json")


def write_host_folds(dataset: Dataset, output_directory: Path) -> None:
    """Writes condition heads for evaluation, each trained without any photo of some hosts."""
    conditions = list_conditions(dataset)
    hosts = sorted({condition.host for condition in conditions} - {""})
    folds = []
    for fold_index in range(HOST_FOLD_COUNT):
        excluded_hosts = hosts[fold_index::HOST_FOLD_COUNT]
        print(f"Condition head without {', '.join(excluded_hosts)}")
        file_name = f"condition-head-{fold_index}.onnx"
        head = train_condition_head(dataset, conditions, excluded_hosts)
        write_head(head, dataset.feature_mean, output_directory / file_name)
        folds.append({"fileName": file_name, "excludedHosts": excluded_hosts})
    write_json(folds, output_directory / "folds.json")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True)
    parser.add_argument("--features", type=Path, default=Path(".local/features"))
    parser.add_argument(
        "--sources",
        type=Path,
        default=Path(__file__).with_name("sources.txt"),
        help="file that lists the photo sources to train on, one on each line",
    )
    parser.add_argument("--output", type=Path, default=Path("ai/model"))
    arguments = parser.parse_args()

    sources = arguments.sources.read_text(encoding="utf-8").split()
    dataset = load_dataset(arguments.data, arguments.features, sources)
    write_model(dataset, arguments.output)
    write_host_folds(dataset, arguments.output / "host-folds")


if __name__ == "__main__":
    main()
