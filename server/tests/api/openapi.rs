use expect_test::expect_file;

/// Regenerate the file with `UPDATE_EXPECT=1 cargo test openapi`.
#[test]
fn committed_document_matches_the_code() {
    let document = limba_server::build_openapi().to_pretty_json().unwrap();

    expect_file![concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")]
        .assert_eq(&format!("{document}\n"));
}
